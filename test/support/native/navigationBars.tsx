import { StackActions, useNavigation } from 'expo-router/react-navigation';
import { createContext, use } from 'react';
import { Pressable, Text, View } from 'react-native';

// Replacements for the views of react-native-screens that draw what the system would, and send the events that it does.

export function FakeHeaderConfig({ hidden, title, children }) {
  const navigation = useNavigation();
  if (hidden) return null;
  return (
    <View testID="system-header">
      <Pressable role="button" aria-label="Back" onPress={() => navigation.dispatch(StackActions.pop())} />
      <Text role="heading">{title}</Text>
      {children}
    </View>
  );
}

const TabsHostContext = createContext(null);

export function FakeTabsHost({ children, ...hostProps }) {
  return <TabsHostContext value={hostProps}>{children}</TabsHostContext>;
}

/** The system also reports a tap on the tab that is already selected. */
export function FakeTabsScreen({ screenKey, title, children }) {
  const { navStateRequest, onTabSelected } = use(TabsHostContext);
  const isSelected = navStateRequest.selectedScreenKey === screenKey;
  const provenance = navStateRequest.baseProvenance + 1;
  const nativeEvent = { selectedScreenKey: screenKey, provenance, isRepeated: isSelected, actionOrigin: 'user' };
  return (
    <>
      <View aria-hidden={!isSelected}>{children}</View>
      <Pressable role="button" aria-selected={isSelected} onPress={() => onTabSelected({ nativeEvent })}>
        <Text>{title}</Text>
      </Pressable>
    </>
  );
}
