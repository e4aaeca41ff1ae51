import { CommonActions } from '@react-navigation/native';
import { ROUTES } from './routes.js';

/** Closes the stacked screens and shows a tab. */
export function openTab(navigation, tabRoute) {
  navigation.popTo(ROUTES.tabs, { screen: tabRoute });
}

/**
 * Closes a finished flow's screens, wherever they are in the stack, without a discard prompt.
 * `nextRoutes` open in their place.
 */
export function removeRoutes(navigation, routeNames, nextRoutes = []) {
  navigation.dispatch((state) => {
    const routes = [
      ...state.routes.filter(({ name }) => !routeNames.includes(name)),
      ...nextRoutes,
    ];
    return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
  });
}
