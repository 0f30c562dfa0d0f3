import { useState } from 'react';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useToast } from '../../hooks/useToast';
import {
  InvalidPackageError,
  type PackageContents,
} from '../../usecases/components/ComponentPackage';
import { readComponentPackage } from '../../usecases/components/ReadComponentPackageUseCase';

/** Lets the user pick a package, and holds its contents or its fault for the confirmation sheet. */
export function usePackagePicker() {
  const services = useDeviceServices();
  const { showError } = useToast();
  const [result, setResult] = useState<PackageContents | InvalidPackageError>();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function showResult(newResult: PackageContents | InvalidPackageError) {
    setResult(newResult);
    setIsSheetVisible(true);
  }

  async function pickPackage(): Promise<void> {
    try {
      const [file] = await services.pickers.pickDocuments();
      if (file) {
        showResult(
          await readComponentPackage(services, file).finally(() =>
            services.files.deleteFile(file),
          ),
        );
      }
    } catch (error) {
      if (error instanceof InvalidPackageError) {
        showResult(error);
      } else {
        showError(error);
      }
    }
  }

  return {
    result,
    isSheetVisible,
    pickPackage,
    closeSheet: () => setIsSheetVisible(false),
  };
}

export type PackagePicker = ReturnType<typeof usePackagePicker>;
