import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import ToastHost from './components/overlays/ToastHost';
import { useAppFonts } from './constants/fonts';
import LiveProvider from './context/LiveProvider';
import SessionProvider from './context/SessionProvider';
import RootNavigator from './navigation/RootNavigator';

export default function App() {
  const fontsReady = useAppFonts();
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <SessionProvider>
          <LiveProvider>{fontsReady && <RootNavigator />}</LiveProvider>
        </SessionProvider>
        <ToastHost />
        <StatusBar style="light" />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
