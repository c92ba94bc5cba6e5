import { useState } from 'react';
import { View } from 'react-native';

import { PlanTicket, type PlanTicketProps } from './PlanTicket';

/** An edit starts a new search, during which this holds the ticket's height, so that nothing below it moves twice. */
export function PlanBanner(props: PlanTicketProps) {
  const { isSearching } = props.state;
  const [settledHeight, setSettledHeight] = useState(0);
  return (
    <View
      style={isSearching && { minHeight: settledHeight }}
      onLayout={({ nativeEvent }) => !isSearching && setSettledHeight(nativeEvent.layout.height)}
    >
      <PlanTicket {...props} />
    </View>
  );
}
