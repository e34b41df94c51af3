import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../assets/theme.js';
import {useFormatters} from '../../hooks/useFormatters.js';
import Notice from '../Notice.js';
import {useDraftIssues} from './useDraftIssues.js';

/** Repeats the issue at `path`, which blocked Save, where the keyboard cannot cover it. */
const IssueNotice = ({path}) => {
  const {formatLocatedIssue} = useFormatters();
  const {draft, getIssue} = useDraftIssues(['name', 'steps', 'prevailing']);
  const issue = getIssue(path);
  return (
    issue && (
      <View style={styles.container}>
        <Notice tone="error" message={formatLocatedIssue(issue, draft.units)} />
      </View>
    )
  );
};

const styles = StyleSheet.create({
  container: {padding: SPACING.medium, paddingBottom: SPACING.tiny},
});

export default IssueNotice;
