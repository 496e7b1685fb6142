import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Every call rejects on a phone without Google Play services. */
export interface Spec extends TurboModule {
  store(key: string, text: string): Promise<void>;
  retrieveAll(): Promise<{ [key: string]: string }>;
  deleteAll(): Promise<void>;
}

// Null on iOS, where codegen skips a module whose name ends in "Android".
export default TurboModuleRegistry.get<Spec>('BlockStoreAndroid');
