import { msg, t } from '@lingui/core/macro';

import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';

const TOPICS = [
  {
    title: msg`Your trips`,
    text: msg`Your trips, recent searches, starred phrases, ticks and settings are stored on this device. They are also in your phone’s own iCloud or Google backup, if you have that on.`,
  },
  {
    title: msg`Your location`,
    text: msg`Only the Nearby station screen asks for it, to list the stations around you. Tabifare never stores or sends it. You can refuse, or withdraw the permission in your device’s settings, and search by name instead.`,
  },
  {
    title: msg`What you paste`,
    text: msg`Tabifare reads your clipboard only when you tap Paste. It keeps the trip that you save, and not the text.`,
  },
  {
    title: msg`What you share`,
    text: msg`A file or text that you export or share goes only where you send it. It is not encrypted, so anyone who gets it can read your trips.`,
  },
  {
    title: msg`Links, calls and speech`,
    text: msg`A link opens in your browser with nothing added to identify you, and that site’s own policy then applies. A call goes through your phone app. A phrase is read aloud by your device’s speech service.`,
  },
  {
    title: msg`Analytics`,
    text: msg`The switch in Settings is off until you turn it on. This version sends nothing even when it is on. There are no adverts and no tracking.`,
  },
  {
    title: msg`Deleting your data`,
    text: msg`Delete a trip from its menu. To delete everything, uninstall the app or, if you use the website, clear its site data. We hold no copy.`,
  },
];

export function PrivacyScreen() {
  return (
    <Screen title={t`Privacy policy`}>
      <Notice
        tone="positive"
        title={t`Tabifare collects nothing about you`}
        message={t`There is no account, and everything is worked out on your device.`}
      />
      {TOPICS.map(({ title, text }) => (
        <Section key={title.id} title={t(title)}>
          <AppText>{t(text)}</AppText>
        </Section>
      ))}
    </Screen>
  );
}
