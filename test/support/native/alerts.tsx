import { useEffect, useState } from 'react';
import { Alert, Pressable, Text, View } from 'react-native';

/** Draws the system's alert, so that a test can read it and press its buttons. A press closes it. */
export function FakeAlertHost() {
  const [alert, setAlert] = useState(null);
  useEffect(() => {
    jest.spyOn(Alert, 'alert').mockImplementation((title, message, buttons) => setAlert({ title, message, buttons }));
  }, []);

  function pressButton(button) {
    setAlert(null);
    button.onPress();
  }

  if (!alert) return null;
  return (
    <View role="alertdialog">
      <Text role="heading">{alert.title}</Text>
      <Text>{alert.message}</Text>
      {alert.buttons.map((button) => (
        <Pressable key={button.text} role="button" onPress={() => pressButton(button)}>
          <Text>{button.text}</Text>
        </Pressable>
      ))}
    </View>
  );
}
