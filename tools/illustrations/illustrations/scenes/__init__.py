"""One module per scene family; `catalog` maps formation type ids to these modules."""
