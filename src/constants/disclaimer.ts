export const MEDICAL_DISCLAIMER =
  'Stillair is for personal logging only. It is not a medical device and gives no medical advice, diagnosis or treatment.';
