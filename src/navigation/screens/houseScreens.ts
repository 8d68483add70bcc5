import { BuildingPartFormScreen } from '@/features/building-parts/presentation/BuildingPartFormScreen';
import { BuildingPartScreen } from '@/features/building-parts/presentation/BuildingPartScreen';
import { CompaniesScreen } from '@/features/companies/presentation/CompaniesScreen';
import { CompanyFormScreen } from '@/features/companies/presentation/CompanyFormScreen';
import { CompanyScreen } from '@/features/companies/presentation/CompanyScreen';
import { PayersScreen } from '@/features/payers/presentation/PayersScreen';
import { ProjectFormScreen } from '@/features/projects/presentation/ProjectFormScreen';
import { ProjectScreen } from '@/features/projects/presentation/ProjectScreen';
import { ProjectsScreen } from '@/features/projects/presentation/ProjectsScreen';
import { PaintFormScreen } from '@/features/rooms/presentation/PaintFormScreen';
import { RoomFormScreen } from '@/features/rooms/presentation/RoomFormScreen';
import { RoomScreen } from '@/features/rooms/presentation/RoomScreen';
import { RoomsScreen } from '@/features/rooms/presentation/RoomsScreen';

import { createDetailOptions, createFormOptions } from '../screenOptions';

export const houseScreens = {
  BuildingPart: BuildingPartScreen,
  BuildingPartForm: {
    screen: BuildingPartFormScreen,
    options: createFormOptions('buildingParts.title'),
  },
  Rooms: RoomsScreen,
  Room: RoomScreen,
  RoomForm: { screen: RoomFormScreen, options: createFormOptions('rooms.formTitle') },
  PaintForm: { screen: PaintFormScreen, options: createFormOptions('rooms.paint.title') },
  Companies: CompaniesScreen,
  Company: CompanyScreen,
  CompanyForm: { screen: CompanyFormScreen, options: createFormOptions('companies.formTitle') },
  Projects: ProjectsScreen,
  Project: ProjectScreen,
  ProjectForm: { screen: ProjectFormScreen, options: createFormOptions('projects.formTitle') },
  Payers: { screen: PayersScreen, options: createDetailOptions('more.payers') },
};
