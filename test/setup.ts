import fc from 'fast-check';

fc.configureGlobal({ seed: 20270112 });

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
