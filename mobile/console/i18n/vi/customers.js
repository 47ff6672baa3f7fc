export default {
  importing: {
    title: 'Nhập khách hàng',
    about:
      'Tệp Excel hoặc CSV có cột tên và số điện thoại. Bạn được xem trước khi lưu. Số đã có không bao giờ bị thêm hai lần.',
    choose: 'Chọn tệp',
    another: 'Chọn tệp khác',
    would:
      '{{name}}: sẽ thêm {{added}}, đã có {{existing}}, bị từ chối {{refused}}. Chưa lưu gì cả.',
    done: 'Đã nhập: thêm {{added}}, đã có {{existing}}, bị từ chối {{refused}}.',
    columns: 'Các cột',
    fields: {
      id: 'mã hồ sơ',
      name: 'tên',
      phone: 'số điện thoại',
      address: 'địa chỉ',
      notes: 'ghi chú',
      source: 'nguồn',
      unused: 'không dùng',
    },
    first: 'Những khách mới đầu tiên',
    refused: 'Các dòng bị từ chối',
    doubtful: 'Vẫn thêm, nhưng hãy kiểm tra số',
    row: 'Dòng {{row}}: {{cause}}',
    more: 'Xem thêm (còn {{left}})',
    source: 'Cách khách liên hệ, nếu tệp không ghi',
    store: 'Nhập',
  },
  exporting: {
    title: 'Xuất khách hàng',
    about: 'Mọi khách hàng, kèm số điện thoại, địa chỉ và ghi chú. Việc xuất được ghi vào nhật ký.',
    xlsx: 'Tệp Excel',
    csv: 'Tệp CSV',
  },
  erasing: {
    title: 'Xóa dữ liệu một khách hàng',
    about: 'Dành cho người yêu cầu xóa dữ liệu của họ. Không thể hoàn tác.',
    search: 'Tìm theo tên hoặc số điện thoại',
    question: 'Xóa dữ liệu của {{name}}?',
    goes: 'Tên, số điện thoại, địa chỉ, ghi chú, tin nhắn, tệp, cơ hội và công việc bị xóa, ở đây và trên thiết bị của nhân viên. Các bản sao lưu trước đó vẫn còn dữ liệu này.',
    stays:
      'Hội thoại và đơn hàng vẫn còn dưới tên “Erased customer”, nên tổng tiền và điểm không đổi.',
    sure: 'Tôi hiểu rằng không thể hoàn tác',
    erase: 'Xóa vĩnh viễn',
    done: 'Đã xóa dữ liệu khách hàng',
  },
};
