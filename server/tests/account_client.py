from uuid import uuid4


class AccountClient:
    """Calls the API as one signed-in user."""

    def __init__(self, client, user, token):
        self._client = client
        self.user = user
        self.token = token

    def request(self, method, path, body=None, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.token}", **(headers or {})}
        return self._client.request(method, path, json=body, headers=headers, **options)

    def get(self, path, **query):
        return self.request("GET", path, params=query)

    def post(self, path, body=None, **options):
        return self.request("POST", path, body, **options)

    def put(self, path, body=None, **options):
        return self.request("PUT", path, body, **options)

    def patch(self, path, body, **options):
        return self.request("PATCH", path, body, **options)

    def delete(self, path, **options):
        return self.request("DELETE", path, **options)

    def create_record(self, path, **fields):
        """POST a record with a new id and return the id."""
        record_id = str(uuid4())
        response = self.post(path, {"id": record_id, **fields})
        assert response.status_code == 204, response.text
        return record_id

    def get_sync_page(self, cursor=0):
        response = self.get("/sync", cursor=cursor)
        assert response.status_code == 200, response.text
        return response.json()

    def list_records(self, entity):
        """Return the records of `entity` that a new device would receive."""
        return self.get_sync_page()["changes"].get(entity, {"records": []})["records"]

    def get_record(self, entity, record_id):
        return next(record for record in self.list_records(entity) if record["id"] == record_id)
