export const tableList = {};
