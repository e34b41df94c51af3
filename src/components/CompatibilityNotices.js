import Notice from './Notice.js';
import {useFormatters} from '../hooks/useFormatters.js';

/** Shows a model mismatch, the `issues` that block a write, and the `warnings` that do not. */
const CompatibilityNotices = ({sourceModel, destinationModel, issues, warnings = []}) => {
  const {t, formatLocatedIssue} = useFormatters();
  const formatIssues = list => list.map(issue => formatLocatedIssue(issue)).join('\n');
  return (
    <>
      {sourceModel !== destinationModel && (
        <Notice message={t('restore.modelMismatch', {sourceModel, destinationModel})} />
      )}
      {issues.length > 0 && (
        <Notice
          tone="error"
          title={t('restore.blocked', {model: destinationModel})}
          message={formatIssues(issues)}
        />
      )}
      {warnings.length > 0 && (
        <Notice title={t('psets.invalid')} message={formatIssues(warnings)} />
      )}
    </>
  );
};

export default CompatibilityNotices;
