import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 10_000 });

// Responses arrive over real sockets, so updates cannot be confined to `act` scopes.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
