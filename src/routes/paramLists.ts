// No route has parameters: customer data stays in the store, which clears it.

export type MainTabParamList = {
  Scanner: undefined;
  Redemptions: undefined;
  Settings: undefined;
};

export type RootParamList = {
  SignIn: undefined;
  Main: undefined;
  ManualEntry: undefined;
  ScanResult: undefined;
  SignOut: undefined;
};
