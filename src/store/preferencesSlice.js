import { createSlice } from '@reduxjs/toolkit';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { theme: 'system', areBalancesHidden: false, selectedAccountId: null },
  reducers: {
    preferencesChanged: (state, { payload: changes }) => ({ ...state, ...changes }),
  },
  selectors: {
    selectThemePreference: (state) => state.theme,
    selectAreBalancesHidden: (state) => state.areBalancesHidden,
    selectSelectedAccountId: (state) => state.selectedAccountId,
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
export const { selectThemePreference, selectAreBalancesHidden, selectSelectedAccountId } =
  preferencesSlice.selectors;
