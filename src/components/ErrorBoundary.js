import {Component} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import EmptyState from './EmptyState.js';

const RecoveryView = ({onRestart}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <View style={[styles.fill, {backgroundColor: colors.background}]}>
      <EmptyState
        icon="alert-circle-outline"
        message={t('recovery.message')}
        action={{label: t('recovery.restart'), isFilled: true, onPress: onRestart}}
      />
    </View>
  );
};

/** Replaces `children` with a recovery screen after a render error. React requires a class. */
class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    return this.state.hasError ? (
      <RecoveryView onRestart={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});

export default ErrorBoundary;
