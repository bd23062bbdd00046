import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AccountScreen } from '../features/account/AccountScreen';
import { OnboardingScreen } from '../features/auth/OnboardingScreen';
import { SignInScreen } from '../features/auth/SignInScreen';
import { VerifyCodeScreen } from '../features/auth/VerifyCodeScreen';
import { ChoirScreen } from '../features/choir/ChoirScreen';
import { JoinChoirScreen } from '../features/choir/JoinChoirScreen';
import { StartChoirScreen } from '../features/choir/StartChoirScreen';
import { EditScreen } from '../features/editor/EditScreen';
import { WordsScreen } from '../features/editor/WordsScreen';
import { HymnsScreen } from '../features/hymns/HymnsScreen';
import { ImportScreen } from '../features/import/ImportScreen';
import { JobScreen } from '../features/jobs/JobScreen';
import { LibraryScreen } from '../features/library/LibraryScreen';
import { LicencesScreen } from '../features/licences/LicencesScreen';
import { LinkScreen } from '../features/link/LinkScreen';
import { NewSheetScreen } from '../features/new-sheet/NewSheetScreen';
import { PreviewScreen } from '../features/new-sheet/PreviewScreen';
import { PracticeScreen } from '../features/practice/PracticeScreen';
import { usePreference } from '../features/preferences/usePreference';
import { RecordScreen } from '../features/record/RecordScreen';
import { HymnScreen } from '../features/sheet/HymnScreen';
import { SheetScreen } from '../features/sheet/SheetScreen';
import { UploadScreen } from '../features/upload/UploadScreen';
import { WriteSolfaScreen } from '../features/write-solfa/WriteSolfaScreen';
import { renderRootLayout } from './RootLayout';
import { renderTabBar } from './TabBar';

function useNeedsOnboarding(): boolean {
  const [hasFinishedOnboarding] = usePreference('hasFinishedOnboarding');
  return !hasFinishedOnboarding;
}

const tabs = createBottomTabNavigator({
  tabBar: renderTabBar,
  screenOptions: { headerShown: false },
  screens: {
    Library: LibraryScreen,
    Hymns: HymnsScreen,
    New: NewSheetScreen,
    Choir: ChoirScreen,
    Account: AccountScreen,
  },
});

export const rootStack = createNativeStackNavigator({
  layout: renderRootLayout,
  screenOptions: {
    headerShown: false,
    animation: 'slide_from_right',
    // A drag anywhere on the screen would compete with timelines and the score.
    fullScreenGestureEnabled: false,
  },
  screens: {
    Onboarding: { screen: OnboardingScreen, if: useNeedsOnboarding },
    Tabs: tabs,
    Edit: EditScreen,
    Hymn: HymnScreen,
    Import: ImportScreen,
    Job: JobScreen,
    JoinChoir: JoinChoirScreen,
    Licences: LicencesScreen,
    Link: LinkScreen,
    Practice: PracticeScreen,
    Preview: PreviewScreen,
    Record: RecordScreen,
    Sheet: SheetScreen,
    SignIn: SignInScreen,
    StartChoir: StartChoirScreen,
    Upload: UploadScreen,
    VerifyCode: VerifyCodeScreen,
    Words: WordsScreen,
    WriteSolfa: WriteSolfaScreen,
  },
});

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StaticParamList<typeof rootStack> {}
  }
}
