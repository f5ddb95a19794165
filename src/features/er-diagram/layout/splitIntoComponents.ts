import { groupBy } from '../../../engines/sql/catalog/groupBy';
import type { DiagramModel } from '../Diagram';

/** Returns the connected components, largest first, each with its entities in breadth-first order. */
export function splitIntoComponents({ entities, relationships }: DiagramModel): DiagramModel[] {
  const unvisitedEntities = new Map(entities.map((entity) => [entity.id, entity]));
  const relationshipsByChild = groupBy(relationships, ({ child }) => child.entityId);
  const relationshipsByParent = groupBy(relationships, ({ parent }) => parent.entityId);
  const components: DiagramModel[] = [];

  for (const firstId of unvisitedEntities.keys()) {
    const ids = new Set([firstId]);
    for (const id of ids) {
      relationshipsByChild.get(id)?.forEach(({ parent }) => ids.add(parent.entityId));
      relationshipsByParent.get(id)?.forEach(({ child }) => ids.add(child.entityId));
    }
    components.push({
      entities: [...ids].flatMap((id) => unvisitedEntities.get(id) ?? []),
      relationships: [...ids].flatMap((id) => relationshipsByChild.get(id) ?? []),
    });
    ids.forEach((id) => unvisitedEntities.delete(id));
  }
  return components.sort((first, second) => second.entities.length - first.entities.length);
}
