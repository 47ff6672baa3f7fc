import { channelLimits } from '../../../rules/channels.js';

// No alert quotes a customer, not even their name: it would leave the shop, and it could be a link.
const texts = {
  en: {
    mine: 'A customer is waiting for you on {{channel}}.',
    unassigned: 'A customer is waiting on {{channel}}, and nobody has taken the chat.',
    assigned: 'A {{channel}} chat was assigned to you.',
    handover: "A colleague's chats were moved to you.",
    late: 'A customer has waited on {{channel}} for longer than the time to answer.',
    mention: 'You were mentioned in a {{channel}} chat.',
    reminder: 'A task of yours is due.',
    waiting: 'Chats waiting: {{count}}.',
    test: 'This is a test. Your Team Inbox alerts arrive here.',
    linked: 'Alerts are on. You will be told here when you miss a notification in Team Inbox.',
    badCode: 'That code is wrong or has expired. Get a new one in Team Inbox, under Settings.',
    alertsOnly: 'This chat only carries your alerts. Answer customers in Team Inbox.',
  },
  vi: {
    mine: 'Có khách đang chờ bạn trên {{channel}}.',
    unassigned: 'Có khách đang chờ trên {{channel}} và chưa ai nhận cuộc trò chuyện.',
    assigned: 'Bạn vừa được giao một cuộc trò chuyện {{channel}}.',
    handover: 'Các cuộc trò chuyện của một đồng nghiệp vừa được chuyển cho bạn.',
    late: 'Có khách đã chờ trên {{channel}} quá thời hạn trả lời.',
    mention: 'Bạn được nhắc đến trong một cuộc trò chuyện {{channel}}.',
    reminder: 'Một công việc của bạn đã đến hạn.',
    waiting: 'Số cuộc trò chuyện đang chờ: {{count}}.',
    test: 'Đây là tin thử. Cảnh báo từ Team Inbox của bạn sẽ đến đây.',
    linked: 'Đã bật cảnh báo. Khi bạn lỡ thông báo trong Team Inbox, tin sẽ được gửi vào đây.',
    badCode: 'Mã không đúng hoặc đã hết hạn. Hãy lấy mã mới trong phần Cài đặt của Team Inbox.',
    alertsOnly:
      'Cuộc trò chuyện này chỉ dùng để nhận cảnh báo. Hãy trả lời khách trong Team Inbox.',
  },
};

export const alertText = (language, name, channel) =>
  texts[language][name].replace('{{channel}}', channelLimits[channel]?.label);

/** The line that counts the waiting chats, or no line. */
export const waitingText = (language, count) =>
  count > 0 ? [texts[language].waiting.replace('{{count}}', count)] : [];
