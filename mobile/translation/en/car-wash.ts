export const carWash = {};
