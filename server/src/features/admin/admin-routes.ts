import { plantSchema, plantUpdateSchema } from '@plant-safety/domain/plants/plant-schema';
import { deactivationInputSchema, userSchema } from '@plant-safety/domain/users/user-schema';
import { idParamsSchema as params, type HttpApp } from '../../http/route-types';
import { getPlant } from '../plants/plant-repository';
import { getUser } from '../users/user-repository';
import { deactivateUser, updatePlantSettings } from './admin-service';

export function registerAdminRoutes(app: HttpApp): void {
  app.patch('/plants/:id', { schema: { params, body: plantUpdateSchema, response: { 200: plantSchema } } }, (request) =>
    request.runWrite(getPlant, (context) => updatePlantSettings(context, request.params.id, request.body)),
  );

  app.post(
    '/users/:id/deactivate',
    { schema: { params, body: deactivationInputSchema, response: { 200: userSchema } } },
    (request) => request.runWrite(getUser, (context) => deactivateUser(context, request.params.id, request.body)),
  );
}
