"""Renderers for clouds that are thin compared with their width."""
