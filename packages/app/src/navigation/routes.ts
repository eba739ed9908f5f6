import type { Readings } from '@foreword/domain/reckoning';
import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';

type OfQuestion = { questionId: string };

/** These open inside the Programmes tab from there, and over the tabs from anywhere else. */
type CatalogueRoutes = {
  Series: { seriesId: string; title: string };
  Event: { eventId: string };
};

export type ProgrammesRoutes = CatalogueRoutes & { AllSeries: undefined };

export type TabRoutes = {
  Lobby: undefined;
  Programmes: NavigatorScreenParams<ProgrammesRoutes> | undefined;
  Vault: undefined;
  Dossiers: undefined;
  Reckoning: undefined;
};

export type RootRoutes = CatalogueRoutes & {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Question: OfQuestion;
  Depth: OfQuestion;
  Tape: OfQuestion;
  Dossier: OfQuestion;
  /** The dossiers behind a figure. `readings` selects the reading that a scored dossier's row shows. */
  DossierSelection: { title: string; explanation: string; questionIds: string[]; readings?: Readings };
  Settings: undefined;
  Tags: undefined;
  Licences: undefined;
};

export interface ScreenProps<Name extends keyof RootRoutes> {
  route: Pick<RouteProp<RootRoutes, Name>, 'params'>;
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation learns the routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootRoutes {}
  }
}
