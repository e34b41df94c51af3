/** Rated torque in Nm and maximum speed by model. Models read from tools extend this table. */
export const TOOL_MODELS = {
  'CT-4P': {torqueMin: 0.8, torqueMax: 4, maxRpm: 1500},
  'CT-8P': {torqueMin: 1.6, torqueMax: 8, maxRpm: 1150},
  'CT-18P': {torqueMin: 3.6, torqueMax: 18, maxRpm: 500},
  'CT-40A': {torqueMin: 8, torqueMax: 40, maxRpm: 545},
  'CT-80A': {torqueMin: 12, torqueMax: 80, maxRpm: 375},
  'CT-180M': {torqueMin: 36, torqueMax: 180, maxRpm: 110},
};
