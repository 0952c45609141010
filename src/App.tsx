import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {ErrorBoundary} from './components/feedback/ErrorBoundary';
import {ErrorScreen} from './components/feedback/ErrorScreen';
import {SettingsErrorDialog} from './components/feedback/SaveErrorDialog';
import {EditorProvider} from './contexts/EditorContext';
import {LocaleProvider} from './contexts/LocaleContext';
import {PressFilterProvider} from './contexts/PressFilterContext';
import {RecordStoreProvider} from './contexts/RecordStoreContext';
import {ReminderProvider} from './contexts/ReminderContext';
import {ServicesProvider} from './contexts/ServicesContext';
import {SettingsProvider} from './contexts/SettingsContext';
import {StrapProvider} from './contexts/StrapContext';
import {ThemeProvider} from './contexts/ThemeContext';
import {useLaunchState} from './hooks/useLaunchState';
import {RootNavigator} from './navigation/RootNavigator';
import type {Services} from './services/Services';

function AppContent() {
  const launch = useLaunchState();
  if (launch.status === 'loading') {
    return null;
  }
  if (launch.status === 'failed') {
    return <ErrorScreen kind="launch" onRetry={launch.retryLaunch} />;
  }
  return (
    <RecordStoreProvider value={launch.store}>
      <StrapProvider>
        <ReminderProvider>
          <EditorProvider storedDraft={launch.draft}>
            <RootNavigator />
          </EditorProvider>
        </ReminderProvider>
        <SettingsErrorDialog />
      </StrapProvider>
    </RecordStoreProvider>
  );
}

export function App({services}: {services: Services}) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesProvider value={services}>
          <SettingsProvider>
            <LocaleProvider>
              <ThemeProvider>
                <PressFilterProvider>
                  <ErrorBoundary>
                    <AppContent />
                  </ErrorBoundary>
                </PressFilterProvider>
              </ThemeProvider>
            </LocaleProvider>
          </SettingsProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
