import {QueryClientProvider} from '@tanstack/react-query';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import {useStore} from 'zustand';

import type {User} from '../models/api';
import type {Services} from '../services/createServices';
import {
  createUserServices,
  type UserServices,
} from '../services/createUserServices';
import type {Unsubscribe} from '../services/device/subscription';
import type {SessionState} from '../services/session/sessionStore';

const ServicesContext = createContext<Services | null>(null);
const UserServicesContext = createContext<UserServices | null>(null);
const UserContext = createContext<User | null>(null);

/** Starts `services` and provides them, with their query client. */
export function ServicesProvider({
  services,
  children,
}: PropsWithChildren<{services: Services}>) {
  useEffect(() => services.start(), [services]);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        {children}
      </QueryClientProvider>
    </ServicesContext>
  );
}

/** Shows `fallback` until a user is signed in and their stored state is loaded. */
export function UserServicesProvider({
  children,
  fallback = null,
}: PropsWithChildren<{fallback?: ReactNode}>) {
  const services = useServices();
  const {user} = useSession();
  const userId = user?.id;
  const [userServices, setUserServices] = useState<UserServices | null>(null);

  useEffect(() => {
    if (!userId) {
      return;
    }
    let isCancelled = false;
    let stopServices: Unsubscribe | undefined;
    const newServices = createUserServices(services, userId);
    void newServices.load().then(() => {
      if (!isCancelled) {
        stopServices = newServices.start();
        setUserServices(newServices);
      }
    });
    return () => {
      isCancelled = true;
      stopServices?.();
      setUserServices(null);
    };
  }, [services, userId]);

  if (!user || userServices?.userId !== user.id) {
    return fallback;
  }
  return (
    <UserServicesContext value={userServices}>
      <UserContext value={user}>{children}</UserContext>
    </UserServicesContext>
  );
}

function requireProvided<Value>(value: Value | null, provider: string): Value {
  if (value === null) {
    throw new Error(`This hook must be called below ${provider}`);
  }
  return value;
}

export function useServices(): Services {
  return requireProvided(useContext(ServicesContext), 'ServicesProvider');
}

export function useUserServices(): UserServices {
  return requireProvided(
    useContext(UserServicesContext),
    'UserServicesProvider',
  );
}

export function useCurrentUser(): User {
  return requireProvided(useContext(UserContext), 'UserServicesProvider');
}

export function useSession(): SessionState {
  return useStore(useServices().session.store);
}

export function useIsOnline(): boolean {
  return useStore(useServices().network, state => state.isOnline);
}
