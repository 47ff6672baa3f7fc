export const contacts = { empty: 'Chưa có khách hàng — hãy thêm người đầu tiên' };

export const orders = { empty: 'Chưa có đơn hàng nào' };

export const board = { emptyMonth: 'Tháng này chưa có điểm' };
