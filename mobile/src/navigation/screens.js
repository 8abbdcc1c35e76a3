import { AdminScreen } from '../screens/admin/AdminScreen';
import { CompanyForm } from '../screens/admin/CompanyForm';
import { CompanyScreen } from '../screens/admin/CompanyScreen';
import { FeedKeyForm } from '../screens/admin/FeedKeyForm';
import { UserForm } from '../screens/admin/UserForm';
import { UserScreen } from '../screens/admin/UserScreen';
import { AlertsScreen } from '../screens/alerts/AlertsScreen';
import { NoticeForm } from '../screens/alerts/NoticeForm';
import { CargoesScreen } from '../screens/cargoes/CargoesScreen';
import { CargoForm } from '../screens/cargoes/CargoForm';
import { CargoScreen } from '../screens/cargoes/CargoScreen';
import { DeliveryForm } from '../screens/cargoes/DeliveryForm';
import { DocumentForm } from '../screens/cargoes/DocumentForm';
import { ReplaceVesselForm } from '../screens/cargoes/ReplaceVesselForm';
import { CancelForm, QuantitiesForm, StageForm } from '../screens/cargoes/stepForms';
import { ContractForm } from '../screens/contracts/ContractForm';
import { ContractScreen } from '../screens/contracts/ContractScreen';
import { ContractsScreen } from '../screens/contracts/ContractsScreen';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { FinanceScreen } from '../screens/finance/FinanceScreen';
import { InvoiceForm } from '../screens/finance/InvoiceForm';
import { InvoiceScreen } from '../screens/finance/InvoiceScreen';
import { PaymentForm, ReversalForm, VoidForm } from '../screens/finance/settlementForms';
import { MapScreen } from '../screens/map/MapScreen';
import { PortForm } from '../screens/ports/PortForm';
import { PortScreen } from '../screens/ports/PortScreen';
import { PortsScreen } from '../screens/ports/PortsScreen';
import { BatchForm } from '../screens/refining/BatchForm';
import { BatchScreen } from '../screens/refining/BatchScreen';
import { RefiningScreen } from '../screens/refining/RefiningScreen';
import { PasskeyForm, ProfileForm } from '../screens/settings/nameForms';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { CorrectionForm } from '../screens/storage/CorrectionForm';
import { MovementForm } from '../screens/storage/MovementForm';
import { StorageScreen } from '../screens/storage/StorageScreen';
import { TankForm } from '../screens/storage/TankForm';
import { TankScreen } from '../screens/storage/TankScreen';
import { ImportScreen } from '../screens/vessels/ImportScreen';
import { MilestoneForm, PositionForm } from '../screens/vessels/reportForms';
import { RouteForm } from '../screens/vessels/RouteForm';
import { VesselForm } from '../screens/vessels/VesselForm';
import { VesselScreen } from '../screens/vessels/VesselScreen';
import { VesselsScreen } from '../screens/vessels/VesselsScreen';
import { VoyageForm } from '../screens/vessels/VoyageForm';
import { AREAS } from './areas';

const AREA_SCREENS = {
  Dashboard: DashboardScreen,
  Map: MapScreen,
  Cargoes: CargoesScreen,
  Vessels: VesselsScreen,
  Storage: StorageScreen,
  Refining: RefiningScreen,
  Contracts: ContractsScreen,
  Ports: PortsScreen,
  Finance: FinanceScreen,
  Alerts: AlertsScreen,
  Admin: AdminScreen,
  Settings: SettingsScreen,
};

const form = (path, component, may = 'writeOperations') => ({ path, component, may, isForm: true });

/** A kind of record's three screens: `Cargo`, `CargoForm` to add one and `CargoEdit`. */
const record = (name, path, Detail, Form, { read, write } = {}) => ({
  [name]: { path: `${path}/:id`, component: Detail, may: read },
  [`${name}Form`]: form(`${path}/new`, Form, write),
  [`${name}Edit`]: form(`${path}/:id/edit`, Form, write),
});

const ADMIN_ONLY = { read: 'administer', write: 'administer' };

/** Every screen, with its address and the permission that it takes beyond reading operations. */
export const SCREENS = {
  ...Object.fromEntries(
    Object.entries(AREAS).map(([name, area]) => [name, { ...area, component: AREA_SCREENS[name] }]),
  ),

  ...record('Cargo', 'cargoes', CargoScreen, CargoForm),
  StageForm: form('cargoes/:id/stage/:stage', StageForm),
  DeliveryForm: form('cargoes/:id/delivery', DeliveryForm),
  CancelForm: form('cargoes/:id/cancel', CancelForm),
  QuantitiesForm: form('cargoes/:id/quantities', QuantitiesForm),
  ReplaceVesselForm: form('cargoes/:id/vessel', ReplaceVesselForm),
  DocumentForm: form('cargoes/:id/document', DocumentForm),

  ...record('Vessel', 'vessels', VesselScreen, VesselForm),
  Import: form('vessels/import', ImportScreen),
  VoyageForm: form('vessels/:id/voyage', VoyageForm),
  RouteForm: form('vessels/:id/route', RouteForm),
  PositionForm: form('vessels/:id/position', PositionForm),
  MilestoneForm: form('vessels/:id/milestone', MilestoneForm),

  ...record('Tank', 'tanks', TankScreen, TankForm),
  MovementForm: form('tanks/movement', MovementForm),
  CorrectionForm: form('tanks/movements/:id/correction', CorrectionForm),

  ...record('Batch', 'batches', BatchScreen, BatchForm),
  ...record('Contract', 'contracts', ContractScreen, ContractForm),
  ...record('Port', 'ports', PortScreen, PortForm),

  ...record('Invoice', 'invoices', InvoiceScreen, InvoiceForm, {
    read: 'readFinance',
    write: 'writeFinance',
  }),
  PaymentForm: form('invoices/:id/payment', PaymentForm, 'writeFinance'),
  VoidForm: form('invoices/:id/void', VoidForm, 'writeFinance'),
  ReversalForm: form('invoices/payments/:id/reversal', ReversalForm, 'writeFinance'),

  NoticeForm: form('alerts/notice', NoticeForm, 'postNotices'),

  ...record('User', 'admin/users', UserScreen, UserForm, ADMIN_ONLY),
  ...record('Company', 'admin/companies', CompanyScreen, CompanyForm, ADMIN_ONLY),
  FeedKeyForm: form('admin/feed-key', FeedKeyForm, 'administer'),

  ProfileForm: form('settings/profile', ProfileForm, 'self'),
  PasskeyForm: form('settings/passkeys/:id', PasskeyForm, 'self'),
};

export const [TABS, STACKED] = [true, false].map((isTab) =>
  Object.entries(SCREENS).filter(([, screen]) => Boolean(screen.isTab) === isTab),
);
