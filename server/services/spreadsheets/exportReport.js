import { channelLimits } from '../../../rules/channels.js';
import { writeSheet } from './writeSheet.js';

const WORDS = {
  en: {
    of: ['Figures for', 'Name'],
    kinds: {
      team: 'Team',
      previous: 'Period before',
      agent: 'Agent',
      channel: 'Channel',
      day: 'Day',
    },
    newChats: 'New chats',
    replies: 'Replies',
    medianReplySeconds: 'Median time to answer (s)',
    p90ReplySeconds: '90th percentile (s)',
    answeredInTime: 'Answered in time (%)',
    orders: 'Orders',
    sales: 'Sales',
    conversion: 'New chats with an order (%)',
  },
  vi: {
    of: ['Số liệu của', 'Tên'],
    kinds: {
      team: 'Cả nhóm',
      previous: 'Kỳ trước',
      agent: 'Nhân viên',
      channel: 'Kênh',
      day: 'Ngày',
    },
    newChats: 'Hội thoại mới',
    replies: 'Câu trả lời',
    medianReplySeconds: 'Thời gian trả lời trung vị (giây)',
    p90ReplySeconds: 'Phân vị 90 (giây)',
    answeredInTime: 'Trả lời đúng hạn (%)',
    orders: 'Đơn hàng',
    sales: 'Doanh số',
    conversion: 'Hội thoại mới có đơn (%)',
  },
};

const SHARES = ['answeredInTime', 'conversion'];

function cellOf(name, value) {
  if (value === null) return null;
  return SHARES.includes(name) ? Math.round(value * 10_000) / 100 : Number(value);
}

/** A report as one sheet, with a row for the team, each agent, each channel and each day. */
export function exportReport(report, { format, language }) {
  const { of: titles, kinds, ...figures } = WORDS[language];
  const row = (kind, name, line) => ({ kind: kinds[kind], name, line });
  const span = ({ from, to }) => `${from} – ${to}`;
  return writeSheet({
    name: `report-${report.from}-${report.to}`,
    format,
    columns: [
      { title: titles[0], valueOf: ({ kind }) => kind },
      { title: titles[1], valueOf: ({ name }) => name, width: 26 },
      ...Object.entries(figures).map(([name, title]) => ({
        title,
        isNumber: true,
        valueOf: ({ line }) => cellOf(name, line[name]),
      })),
    ],
    records: [
      row('team', span(report), report.team),
      row('previous', span(report.previous), report.previous.team),
      ...report.agents.map((line) => row('agent', line.displayName, line)),
      ...report.channels.map((line) => row('channel', channelLimits[line.channel].label, line)),
      ...report.days.map((line) => row('day', line.date, line)),
    ],
  });
}
