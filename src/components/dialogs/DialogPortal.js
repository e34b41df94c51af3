import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {Keyboard} from 'react-native';
import {Portal} from 'react-native-paper';

/**
 * Shows `children` above the screen while it is focused. Props cross a Portal one render late,
 * which moves the cursor of a controlled input, so an input's state must live inside `children`.
 */
const DialogPortal = ({children}) => {
  const isFocused = useIsFocused();
  useEffect(() => {
    Keyboard.dismiss();
  }, []);
  return isFocused && <Portal>{children}</Portal>;
};

export default DialogPortal;
