export const spreadsheetErrors = {
  sheet_format_unknown: 'Choose csv or xlsx',
  sheet_too_large: 'A file to import can be up to {{limit}} MB. Split it into several.',
  sheet_too_long: 'A file to import can have up to {{limit}} rows. Split it into several.',
  sheet_too_complex:
    'This file holds too much to read. Keep only the customers’ sheet, or split it.',
  sheet_unreadable:
    'This is not an .xlsx workbook, or it is damaged. Save it again as .xlsx or CSV.',
  sheet_old_or_locked:
    'This is an old .xls file, or it has a password. Save it as .xlsx without one, or as CSV.',
  sheet_without_header:
    'No header row was found. The file must be .xlsx or CSV, with a row near its top that names a Name and a Phone column (or Tên and Số điện thoại).',
  sheet_quote_open: 'Row {{row}} opens a quotation mark that is never closed',
  too_many_to_export: 'Up to {{limit}} orders can be exported at once. Choose fewer days.',

  row_phone_missing: 'No phone number',
  row_phone_invalid: '“{{value}}” is not a valid phone number',
  row_phone_rounded:
    'Excel rounded the phone number to {{value}}, so digits are lost. Format the column as Text and enter it again.',
  row_phone_doubtful: 'The phone number {{value}} may have a digit missing or extra',
  row_letters_lost: 'The name “{{value}}” has lost letters. Save the file as .xlsx or CSV UTF-8.',
  row_too_wide:
    'More cells than the header has. Put quotation marks around a cell that holds the separator.',
};
