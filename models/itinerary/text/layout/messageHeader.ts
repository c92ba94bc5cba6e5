const CLOCK = String.raw`(?:(?:오전|오후|上午|下午) ?)?\d\d?:\d\d(?::\d\d)?(?: ?[ap]m)?`;
const NUMERIC_DATE = String.raw`\d{1,4}[/.-]\d\d?(?:[/.-]\d{1,4})?`;
const SENDER = String.raw`[^:：\n]{1,24}[:：](?!\d)`;

/** The time and sender that WhatsApp and KakaoTalk put before a copied message. Its date is not a travel date. */
const MESSAGE_HEADER = new RegExp(
  [
    String.raw`^\[(?:${NUMERIC_DATE},? )?${CLOCK}(?:, ${NUMERIC_DATE})?\] ?(?:${SENDER})?`,
    String.raw`^${NUMERIC_DATE}, ${CLOCK} - ${SENDER}`,
    String.raw`^\[[^\]\n]{1,24}\] \[${CLOCK}\]`,
    String.raw`^\d{4}[년.] \d\d?[월.] \d\d?[일.] ${CLOCK}, ${SENDER}`,
  ].join('|'),
  'i',
);

/** The line with the sender and the time that WeChat, Slack and Discord put above a copied message. */
const HEADER_LINE = new RegExp(String.raw`^(\D{1,30}) (?:${NUMERIC_DATE},? )?${CLOCK}$`, 'i');

/** Returns the pattern of the headers in `lines`. A line such as "Kyoto 9:00" is one only in a text that starts so. */
export function getMessageHeader(lines: readonly string[]): RegExp {
  const findSender = (line: string) => HEADER_LINE.exec(line.trim())?.[1];
  const firstSender = findSender(lines[0]!);
  const isChat = !!firstSender && lines.some((line, index) => index > 1 && findSender(line) === firstSender);
  return isChat && !findSender(lines[1]!) ? HEADER_LINE : MESSAGE_HEADER;
}
