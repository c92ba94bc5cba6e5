import { ScrollView, useWindowDimensions } from 'react-native';

import { Notice } from './Notice';

const MAX_WINDOW_FRACTION = 0.25;

/** An error above a screen's main action. In large text it scrolls, so that it never hides the screen's content. */
export function FooterError({ message }: { message: string }) {
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_FRACTION;
  return (
    <ScrollView tabIndex={0} alwaysBounceVertical={false} persistentScrollbar style={{ maxHeight }}>
      <Notice tone="negative" message={message} />
    </ScrollView>
  );
}
