import {ScrollView} from 'react-native';

import {SPACING} from '../assets/theme.js';
import {useLayout} from '../hooks/useLayout.js';

const ScrollContent = ({children}) => {
  const {contentStyle} = useLayout();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyle, {gap: SPACING.medium}]}>
      {children}
    </ScrollView>
  );
};

export default ScrollContent;
