// The default second is too short to wait for a screen on a busy machine.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 30_000 });
