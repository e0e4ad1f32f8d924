// The number that only a confirmed 112 sheet dials, and that the contact form refuses.

export const EMERGENCY_NUMBER = '112';
