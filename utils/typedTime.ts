const MORNING = /a\.?m\.?|午前|上午|早上|오전/;
const AFTERNOON = /p\.?m\.?|午後|下午|晚上|오후/;
const CLOCK_TIME = /^(\d{1,2}?)(?:[:.h時时点點시]?(\d\d)|[時时点點시](\d)|[h時时点點시])?[分분]?$/;

/** Reads "14:03", "1403", "2.03 pm", "14h03" or "14時3分" as `HH:MM`. Returns null for anything that is not a time. */
export function parseTypedTime(text: string): string | null {
  const compactText = text.normalize('NFKC').toLowerCase().replace(/\s/g, '');
  const match = CLOCK_TIME.exec(compactText.replace(MORNING, '').replace(AFTERNOON, ''));
  if (!match) return null;

  let hours = Number(match[1]);
  const minutes = Number(match[2] ?? match[3] ?? 0);
  if (AFTERNOON.test(compactText) && hours < 12) hours += 12;
  if (MORNING.test(compactText)) {
    if (hours > 12) return null;
    hours %= 12;
  }
  if (hours > 23 || minutes > 59) return null;
  return [hours, minutes].map((value) => String(value).padStart(2, '0')).join(':');
}
