const CLOCK = String.raw`(?:(?:오전|오후|上午|下午) ?)?\d\d?:\d\d(?::\d\d)?(?: ?[ap]m)?`;
const NUMERIC_DATE = String.raw`\d{1,4}[/.-]\d\d?(?:[/.-]\d{1,4})?`;
const SENDER = String.raw`[^:：\n]{1,24}[:：](?!\d)`;

/** The time and sender that WhatsApp and KakaoTalk put before a copied message. Its date is not a travel date. */
export const MESSAGE_HEADER = new RegExp(
  [
    String.raw`^\[(?:${NUMERIC_DATE},? )?${CLOCK}(?:, ${NUMERIC_DATE})?\] ?(?:${SENDER})?`,
    String.raw`^${NUMERIC_DATE}, ${CLOCK} - ${SENDER}`,
    String.raw`^\[[^\]\n]{1,24}\] \[${CLOCK}\]`,
    String.raw`^\d{4}[년.] \d\d?[월.] \d\d?[일.] ${CLOCK}, ${SENDER}`,
  ].join('|'),
  'i',
);
