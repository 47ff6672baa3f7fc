/** Where Meta keeps the files of both its products. */
export const domains = ['fbsbx.com', 'fbcdn.net', 'whatsapp.net', 'cdninstagram.com'];
