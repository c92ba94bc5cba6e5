// Sources of regular expressions that the patterns of days and dates share.

const { raw } = String;

export const MONTH_NAME = raw`(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)(?![a-z])`;

/** Asserts the start of a word or number. */
export const START = raw`(?<![a-z\d])`;

/** Joins the two ends of a range. */
export const THROUGH = raw` ?(?:[-–—~〜&+、至到]|to|and|through|thru|till|until) ?`;

/** Asserts that the number before it is not the start of a date, a time or a count. */
export const NUMBER_END = raw`(?![\d月월]|[:/.]\d|[a-z]| ?(?:nights|nts|days|hours?|hrs?|min|[ap]m)\b|[晚泊박](?![上餐]))`;

/** Also asserts that the number is not "1 night", or the start of "3 April". */
export const RANGE_END = raw`${NUMBER_END}(?! ?(?:night\b|day\b|${MONTH_NAME}))`;
