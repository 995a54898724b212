const EMAIL_ADDRESS = /[^\s@]@[^\s@.]+\.[^\s@.]/;
const PHONE_NUMBER = /\d(?:[ ().\-/]{0,2}\d){6}/;
// These would otherwise pass for the seven digits of a phone number.
const DATE_OR_TIME_RANGE =
  /\b(?:20\d\d-\d\d-\d\d|\d\d?[./-]\d\d?[./-]20\d\d|\d\d?\.\d\d ?- ?\d\d?\.\d\d)\b/g;

export function containsContactDetails(text: string): boolean {
  return EMAIL_ADDRESS.test(text) || PHONE_NUMBER.test(text.replace(DATE_OR_TIME_RANGE, '#'));
}
