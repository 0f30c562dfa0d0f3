import { renderHook } from '@testing-library/react-native';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import {
  DeviceServicesProvider,
  useDeviceServices,
} from './DeviceServicesContext';

it('returns the services that the provider received', () => {
  const services = createFakeServices();

  const { result } = renderHook(useDeviceServices, {
    wrapper: ({ children }) => (
      <DeviceServicesProvider services={services}>
        {children}
      </DeviceServicesProvider>
    ),
  });

  expect(result.current).toBe(services);
});

it('names the missing provider', () => {
  expect(() => renderHook(useDeviceServices)).toThrow('DeviceServicesProvider');
});
