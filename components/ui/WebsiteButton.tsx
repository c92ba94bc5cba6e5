import ExternalLink from 'lucide-react-native/icons/external-link';

import { useOpenWebsite } from '@/hooks/useOpenWebsite';

import { Button } from './Button';
import { Notice } from './Notice';

interface WebsiteButtonProps {
  label: string;
  'aria-label'?: string;
  variant?: 'primary' | 'secondary';
  url: string;
  /** Called once the page has opened. */
  onOpen?: () => void;
}

/** Opens `url` in the system browser, and says below itself why that failed. */
export function WebsiteButton({ url, variant = 'secondary', onOpen, ...labels }: WebsiteButtonProps) {
  const { openWebsite, failureMessage } = useOpenWebsite();

  async function handlePress() {
    if (await openWebsite(url)) onOpen?.();
  }

  return (
    <>
      <Button variant={variant} icon={ExternalLink} {...labels} onPress={handlePress} />
      {failureMessage !== null && <Notice tone="negative" message={failureMessage} />}
    </>
  );
}
