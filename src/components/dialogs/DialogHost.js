import {createContext, useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';

/** Holds the function that registers an open dialog and returns the one that unregisters it. */
export const DialogHostContext = createContext(null);

/** Hides `children` from screen readers while a dialog is open; Paper does so on iOS only. */
const DialogHost = ({children}) => {
  const [dialogCount, setDialogCount] = useState(0);
  const registerDialog = useCallback(() => {
    setDialogCount(count => count + 1);
    return () => setDialogCount(count => count - 1);
  }, []);

  return (
    <DialogHostContext value={registerDialog}>
      <Portal.Host>
        <View aria-hidden={dialogCount > 0} collapsable={false} style={styles.fill}>
          {children}
        </View>
      </Portal.Host>
    </DialogHostContext>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
});

export default DialogHost;
