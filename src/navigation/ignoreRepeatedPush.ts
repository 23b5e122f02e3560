import type {
  NavigationAction,
  NavigationState,
  Router,
} from '@react-navigation/native';

/** A screen still takes taps while the next one slides in, so a double tap would push twice. */
export function ignoreRepeatedPush<
  State extends NavigationState,
  Action extends NavigationAction,
>(router: Router<State, Action>): Partial<Router<State, Action>> {
  return {
    getStateForAction: (state, action, options) => {
      const isFromCoveredScreen = state.routes
        .slice(0, state.index)
        .some(({key}) => key === action.source);
      return action.type === 'PUSH' && isFromCoveredScreen
        ? state
        : router.getStateForAction(state, action, options);
    },
  };
}
