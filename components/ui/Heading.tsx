import { AppText, type AppTextProps } from './AppText';

interface HeadingProps extends AppTextProps {
  /** Level 1 is the screen's title. */
  level?: 1 | 2 | 3;
}

export function Heading({ level = 2, variant = 'heading', ...props }: HeadingProps) {
  return <AppText role="heading" aria-level={level} variant={variant} {...props} />;
}
