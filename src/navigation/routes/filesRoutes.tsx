import type { ComponentType } from 'react';
import type { DatabaseTabProps, StackRoutes } from '../types';

export type FilesParamList = {};

export const FilesTab: ComponentType<DatabaseTabProps> = () => null;

export const filesRoutes: StackRoutes<FilesParamList> = {};
