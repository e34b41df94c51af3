import CompatibilityNotices from './CompatibilityNotices.js';

const PlanNotices = ({plan: {target, toolState, issues, warnings}}) => (
  <CompatibilityNotices
    sourceModel={target.toolModel}
    destinationModel={toolState.info.model}
    issues={issues}
    warnings={warnings}
  />
);

export default PlanNotices;
