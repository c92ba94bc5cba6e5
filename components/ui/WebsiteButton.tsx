import ExternalLink from 'lucide-react-native/icons/external-link';

import { useOpenWebsite } from '@/hooks/useOpenWebsite';

import { Button } from './Button';
import { Notice } from './Notice';

interface WebsiteButtonProps {
  label: string;
  'aria-label'?: string;
  url: string;
}

/** Opens `url` in the system browser, and says below itself why that failed. */
export function WebsiteButton({ url, ...labels }: WebsiteButtonProps) {
  const { openWebsite, failureMessage } = useOpenWebsite();
  return (
    <>
      <Button variant="secondary" icon={ExternalLink} {...labels} onPress={() => openWebsite(url)} />
      {failureMessage !== null && <Notice tone="negative" message={failureMessage} />}
    </>
  );
}
