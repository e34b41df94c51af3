import {DarkTheme, DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useEffect, useState} from 'react';
import {StatusBar, StyleSheet, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PaperProvider} from 'react-native-paper';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider, useDispatch, useSelector} from 'react-redux';

import {darkTheme, lightTheme} from './src/assets/theme.js';
import DialogHost from './src/components/dialogs/DialogHost.js';
import ErrorBoundary from './src/components/ErrorBoundary.js';
import LocaleProvider from './src/components/LocaleProvider.js';
import OpenedFileHandler from './src/components/OpenedFileHandler.js';
import ToastHost from './src/components/ToastHost.js';
import {selectAppSettings} from './src/redux/slices/appSettingsSlice.js';
import {selectToolInfo} from './src/redux/slices/connectionSlice.js';
import {createAppStore} from './src/redux/store.js';
import {loadStoredData, startApp} from './src/redux/thunks/appThunks.js';
import {cancelJob} from './src/redux/thunks/toolWriteThunks.js';
import {GENERAL_ROUTES, TOOL_ROUTES} from './src/views/routes.js';

const Stack = createStackNavigator();

// A tool screen can still be animating out after its session has closed.
const RequireTool = ({children}) =>
  useSelector(state => selectToolInfo(state) !== null) && children;

const renderToolLayout = ({children}) => <RequireTool>{children}</RequireTool>;

const renderScreens = routes =>
  Object.entries(routes).map(([name, component]) => (
    <Stack.Screen key={name} name={name} component={component} />
  ));

const AppContent = ({theme}) => {
  const dispatch = useDispatch();
  const isReady = useSelector(state => selectAppSettings(state) !== null);

  useEffect(() => {
    dispatch(startApp());
    // Android keeps JavaScript running when it recreates the activity.
    return () => dispatch(cancelJob());
  }, [dispatch]);

  // Runs after Tool Scan has rendered.
  useEffect(() => {
    if (isReady) {
      dispatch(loadStoredData());
    }
  }, [dispatch, isReady]);

  return (
    isReady && (
      <LocaleProvider>
        <PaperProvider theme={theme}>
          <ErrorBoundary>
            <DialogHost>
              <NavigationContainer theme={theme.dark ? DarkTheme : DefaultTheme}>
                <Stack.Navigator screenOptions={{headerShown: false, cardStyle: styles.fill}}>
                  {renderScreens(GENERAL_ROUTES)}
                  <Stack.Group screenLayout={renderToolLayout}>
                    {renderScreens(TOOL_ROUTES)}
                  </Stack.Group>
                </Stack.Navigator>
                <OpenedFileHandler />
              </NavigationContainer>
            </DialogHost>
          </ErrorBoundary>
          <ToastHost />
        </PaperProvider>
      </LocaleProvider>
    )
  );
};

/** `services` are the adapters to the phone; see docs/architecture.md. */
const App = ({services}) => {
  const [store] = useState(() => createAppStore(services));
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;

  return (
    <GestureHandlerRootView style={[styles.fill, {backgroundColor: theme.colors.header}]}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider>
        <Provider store={store}>
          <AppContent theme={theme} />
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
});

export default App;
