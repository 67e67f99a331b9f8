import failOnConsole from 'jest-fail-on-console';

failOnConsole({
  // react-native-draggable-flatlist 4.0.3 calls InteractionManager whenever its rows change.
  silenceMessage: (message) => message.startsWith('InteractionManager has been deprecated'),
});
