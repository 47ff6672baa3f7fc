export const contacts = { empty: 'No customers yet — add your first' };

export const orders = { empty: 'No orders yet' };

export const board = { emptyMonth: 'No points yet this month' };
