"""Writes small .osm.pbf files. Coordinates are (longitude, latitude)."""

import osmium
from osmium.osm.mutable import Node, Relation, Way

MISSING_NODE_ID = 999_999


class ExtractBuilder:
    def __init__(self, path):
        self.path = path
        self.nodes, self.ways, self.relations = [], [], []

    def add_node(self, coordinates, tags=None):
        self.nodes.append(Node(id=len(self.nodes) + 1, location=coordinates, tags=tags or {}))
        return len(self.nodes)

    def add_way(self, coordinate_list, tags=None):
        """None in `coordinate_list` is a node that the extract lacks."""
        node_ids = {
            coordinates: self.add_node(coordinates) if coordinates else MISSING_NODE_ID
            for coordinates in dict.fromkeys(coordinate_list)
        }
        nodes = [node_ids[coordinates] for coordinates in coordinate_list]
        self.ways.append(Way(id=len(self.ways) + 1, nodes=nodes, tags=tags or {}))
        return len(self.ways)

    def add_multipolygon(self, outline, tags):
        members = [("w", self.add_way(outline), "outer")]
        tags = {"type": "multipolygon", **tags}
        self.relations.append(Relation(id=len(self.relations) + 1, members=members, tags=tags))

    def write(self):
        with osmium.SimpleWriter(self.path, overwrite=True) as writer:
            for osm_object in [*self.nodes, *self.ways, *self.relations]:
                writer.add(osm_object)
        return self.path
