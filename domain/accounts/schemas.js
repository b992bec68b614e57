import * as z from 'zod';
import { ROLES } from './access.js';
import {
  choice,
  email,
  flag,
  id,
  latitude,
  list,
  longitude,
  optionalText,
  text,
  time,
  timeZone,
  wholeNumber,
} from '../fields.js';
import { photoRulesSchema } from '../proofs/failurePhotos.js';
import { PAUSE_REASONS } from '../tracking/workday.js';

const typedPassword = z
  .string({ error: 'Enter your password.' })
  .min(1, 'Enter your password.')
  .max(200, 'A password can be 200 characters at most.');
const newPassword = z
  .string({ error: 'Choose a password.' })
  .min(8, 'Use 8 characters or more.')
  .max(200, 'A password can be 200 characters at most.');
const linkToken = text('The link’s token', 1, 500);
const displayName = text('Name', 1, 80);
const orgName = text('Organisation name', 1, 80);
const phone = optionalText('Phone', 40);
const role = choice('Role', ROLES);
const groupIds = list('Groups', id, 100);

export const signInSchema = z.object({ email, password: typedPassword });

export const setupSchema = z.object({
  setupToken: linkToken,
  orgName,
  timeZone,
  displayName,
  email,
  password: newPassword,
});

export const invitePreviewSchema = z.object({ inviteToken: linkToken });
export const acceptInviteSchema = z.object({ inviteToken: linkToken, password: newPassword });
export const passwordChangeSchema = z.object({ currentPassword: typedPassword, password: newPassword });

export const settingsSchema = z
  .object({
    vehicleId: id.nullable(),
    sharingLocation: flag('Location sharing'),
    pausedFor: choice('The reason for the pause', PAUSE_REASONS).nullable(),
    pushEnabled: flag('Notifications'),
    at: time('The time').nullable(),
  })
  .partial();

export const newUserSchema = z.object({ email, displayName, phone, role, groupIds: groupIds.optional() });
export const userChangeSchema = z
  .object({
    email,
    displayName,
    phone,
    role,
    groupIds,
    addGroupIds: groupIds,
    removeGroupIds: groupIds,
    active: flag('Active'),
  })
  .partial();

export const orgSchema = z.object({
  name: orgName,
  timeZone,
  contactLine: optionalText('The contact line', 200),
  logoKey: id.nullish(),
  positionRetentionDays: wholeNumber('Days to keep positions', 1, 3650).nullable(),
  customerRetentionDays: wholeNumber('Days to keep customers', 1, 3650).nullish(),
  depot: z
    .object(
      { address: text('Address', 1, 300), lat: latitude, lng: longitude },
      'The depot needs an address and a pin.',
    )
    .nullish(),
  defaultFormId: id.nullish(),
  failPhotoRules: photoRulesSchema.optional(),
  linksShowVan: flag('Showing the van').optional(),
});
export const orgChangeSchema = orgSchema.partial();

export const demoRequestSchema = z.object({
  name: displayName,
  company: text('Company', 1, 120),
  fleetSize: wholeNumber('Fleet size', 1, 10000),
  email,
  country: text('Country', 1, 80),
});
