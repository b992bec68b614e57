import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import ToastHost from './components/overlays/ToastHost';
import { useAppFonts } from './constants/fonts';
import LiveProvider from './context/LiveProvider';
import SessionProvider from './context/SessionProvider';
import ErrorBoundary from './navigation/ErrorBoundary';
import RootNavigator from './navigation/RootNavigator';

export default function App() {
  const fontsReady = useAppFonts();
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ErrorBoundary>
          <SessionProvider>
            <LiveProvider>
              {/* A screen's fault leaves the socket and tracking running. */}
              <ErrorBoundary>{fontsReady && <RootNavigator />}</ErrorBoundary>
            </LiveProvider>
          </SessionProvider>
        </ErrorBoundary>
        <ToastHost />
        <StatusBar style="light" />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
