export const templateExtras = {
  headers: { photo: 'Photo', video: 'Video', file: 'Document' },
  choose: { photo: 'Choose a photo', video: 'Choose an MP4 video', file: 'Choose a PDF' },
  coupon: 'Coupon code',
};

export const platform = {
  takeControl: 'Take control and send',
  quoteFromElsewhere: 'Replying to a message in another chat',
};
