import { Alert } from 'react-native';

/** Asks in the system's own dialog, which shows above any sheet. Resolves to true for `action`. */
const askQuestion = ({ title, message, action, cancel, destructive }) =>
  new Promise((resolve) => {
    const decline = () => resolve(false);
    Alert.alert(
      title,
      message,
      [
        { text: cancel, style: 'cancel', onPress: decline },
        {
          text: action,
          style: destructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ],
      { cancelable: true, onDismiss: decline },
    );
  });

export default askQuestion;
